/** The stream's parser. It runs in the web view, so it is text: Hermes keeps no function's source. */
export const FRAME_READER_SCRIPT = /* HTML */ `<script>
  const BLANK_LINE = [13, 10, 13, 10];
  const MAX_HEAD_BYTES = 1024;
  const MAX_FRAME_BYTES = 8 * 1024 * 1024;

  function numberIn(head, name) {
    const match = new RegExp("^" + name + ": *([0-9]+) *$", "im").exec(head);
    if (!match) throw new Error("A frame has no " + name);
    return Number(match[1]);
  }

  /** Gives a function that takes the stream in chunks of any size. */
  function createFrameReader(onFrame) {
    let head = [];
    let frame = null;
    let filled = 0;

    const isHeadWhole = () =>
      BLANK_LINE.every((byte, at) => head.at(at - BLANK_LINE.length) === byte);

    function beginFrame() {
      const text = String.fromCharCode(...head);
      const length = numberIn(text, "Content-Length");
      if (length > MAX_FRAME_BYTES) throw new Error("A frame is too large");

      const timestamp = numberIn(text, "X-Timestamp");
      frame = { timestamp, jpeg: new Uint8Array(length) };
      filled = 0;
      head = [];
    }

    function readHead(bytes) {
      head.push(bytes[0]);
      if (head.length > MAX_HEAD_BYTES) throw new Error("A head is too long");
      if (isHeadWhole()) beginFrame();
      return 1;
    }

    function readPicture(bytes) {
      const part = bytes.subarray(0, frame.jpeg.length - filled);
      frame.jpeg.set(part, filled);
      filled += part.length;
      if (filled === frame.jpeg.length) {
        onFrame(frame);
        frame = null;
      }
      return part.length;
    }

    return (chunk) => {
      for (let at = 0; at < chunk.length;) {
        const read = frame ? readPicture : readHead;
        at += read(chunk.subarray(at));
      }
    };
  }
</script>`;
