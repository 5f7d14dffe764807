// The topics share a process, because loading the code takes longer than most of them do.
import "./cardCases.js";
import "./copies.js";
import "./listing.js";
import "./manage.js";
import "./onlyCopy.js";
import "./queue.js";
import "./transfer.js";
