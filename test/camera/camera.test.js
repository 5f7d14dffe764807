// The topics share a process, because loading the code takes longer than most of them do.
import "./claims.js";
import "./control.js";
import "./farm.js";
import "./files.js";
import "./oscClient.js";
import "./pictures.js";
import "./roles.js";
import "./wifi.js";
