import assert from "node:assert/strict";
import { it } from "node:test";
import { LIMITS } from "@gloaming/modules/rules";
import sharp from "sharp";
import { expectSuccess } from "../support/accounts.js";
import {
  expectError,
  greenPicture,
  ownerWithCamera,
  rowOf,
  sharedCamera,
} from "../support/scenes.js";

const upload = ({ owner, placementId }, bytes) =>
  owner.request("POST", `/placements/${placementId}/photo`, bytes);

export default function photos(backend) {
  it("serves members the first photo, upright and without its metadata", async () => {
    const scene = await sharedCamera(backend);
    const onItsSide = await greenPicture(64, 48)
      .withMetadata({ orientation: 6 })
      .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
      .jpeg()
      .toBuffer();
    await scene.member.pull();
    await expectSuccess(upload(scene, onItsSide));
    await expectSuccess(
      upload(scene, await greenPicture(8, 8).png().toBuffer()),
    );

    const { photoUrl } = await rowOf(
      scene.member,
      "placement",
      scene.placementId,
    );
    const served = await expectSuccess(scene.member.request("GET", photoUrl));
    const { format, width, height, exif } = await sharp(served).metadata();
    assert.deepEqual(
      [format, width, height, exif],
      ["jpeg", 48, 64, undefined],
    );
  });

  it("refuses what is no photo, and too many pixels or bytes", async () => {
    const scene = await ownerWithCamera(backend);
    const jpeg = await greenPicture(640, 480).jpeg().toBuffer();
    const unusable = [
      Buffer.alloc(0),
      Buffer.from("not a picture"),
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
      jpeg.subarray(0, jpeg.length / 2),
      await greenPicture(5100, 5000).jpeg().toBuffer(),
      { json: true },
    ];
    for (const body of unusable) {
      await expectError(upload(scene, body), 422, "notAnImage");
    }
    await expectError(
      upload(scene, Buffer.alloc(LIMITS.photoBytes + 1)),
      413,
      "tooLarge",
    );
    assert.equal(
      (await rowOf(scene.owner, "placement", scene.placementId)).photoUrl,
      null,
    );
  });
}
