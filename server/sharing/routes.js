import { randomUUID } from "node:crypto";
import { idSchema, inviteForm, roleForm } from "@gloaming/modules/rules";
import { Router } from "express";
import { jsonBody, parse } from "../http/input.js";
import { queueMail } from "../mail/mailer.js";
import { invitationMail } from "../mail/messages.js";

const inviteBody = inviteForm.extend({
  id: idSchema.default(() => randomUUID()),
});

const newMembership = () => ({ membershipId: randomUUID() });
const member = ({ params }) => ({ userId: parse(idSchema, params.userId) });
const memberAndRole = (request) => ({
  ...member(request),
  ...parse(roleForm, request.body),
});

export function sharingRoutes({ writer, mailer, settings, limit }) {
  async function invite({ session, params, body }, response) {
    const { id, ...offer } = parse(inviteBody, body);
    const fields = { ...offer, cameraId: parse(idSchema, params.id) };
    const edit = { type: "invite.add", recordId: id, fields };
    await writer.apply(session, edit, (world) => {
      if (!world.touched.invite) return;
      queueMail(
        world,
        invitationMail(world.get("invite", id), settings.inviteLink),
      );
    });
    mailer.sendQueued();
    response.status(201).json({ id });
  }

  /** A handler that makes one edit to the record that the path names. */
  const edit = (type, readFields) => async (request, response) => {
    const recordId = parse(idSchema, request.params.id);
    const fields = readFields?.(request);
    await writer.apply(request.session, { type, recordId, fields });
    response.sendStatus(204);
  };

  const memberPath = "/cameras/:id/members/:userId";
  return Router()
    .post("/cameras/:id/invites", limit.invites, jsonBody(), invite)
    .post("/invites/:id/accept", edit("invite.accept", newMembership))
    .post("/invites/:id/decline", edit("invite.decline"))
    .delete("/invites/:id", edit("invite.revoke"))
    .patch(memberPath, jsonBody(), edit("membership.update", memberAndRole))
    .delete(memberPath, edit("membership.remove", member));
}
