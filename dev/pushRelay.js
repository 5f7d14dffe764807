import pg from "pg";

const LOOK_EVERY_MS = 1000;

const REGISTERED_DEVICES = `
  SELECT devices.id, "pushToken", heads.seq, (
    SELECT to_json(invites) FROM invites
    WHERE email = users.email AND status = 'pending' AND users."emailProven"
    ORDER BY "createdAt" DESC LIMIT 1
  ) AS invite
  FROM devices JOIN heads USING ("userId") JOIN users ON users.id = "userId"
  WHERE "pushToken" IS NOT NULL AND "tokenHash" IS NOT NULL`;

function notificationFor({ invite }, before) {
  const isInvited = invite?.createdAt > (before.invite?.createdAt ?? "");
  if (!isInvited) return { type: "sync", text: "Your cameras have changed." };
  return {
    type: "invite",
    text: `${invite.invitedBy} invited you to ${invite.cameraName}.`,
  };
}

/** Plays the push vendor: watches the database, and notifies each registered phone that has news. */
export async function startPushRelay(databaseUrl, phones) {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 1 });
  let seen = new Map();
  // The server reports a database that is down, and the next look tries again.
  const carryOn = () => {};
  pool.on("error", carryOn);

  async function look() {
    const { rows: devices } = await pool.query(REGISTERED_DEVICES);
    for (const device of devices) {
      const before = seen.get(device.id) ?? device;
      if (before.seq === device.seq) continue;
      const notification = notificationFor(device, before);
      phones.set(device.pushToken, { notification });
    }
    seen = new Map(devices.map((device) => [device.id, device]));
  }

  await look();
  const timer = setInterval(() => look().catch(carryOn), LOOK_EVERY_MS);
  return {
    close() {
      clearInterval(timer);
      return pool.end();
    },
  };
}
