import { toRecordWifi } from "../wifi/details.js";

const REPORT_AT_LEAST_EVERY_MS = 60_000;

function toRecordStatus(status) {
  const { batteryPct, sdTotalMb, sdUsedMb, recording, temperatureC } = status;
  const { card, storageId, newestFileId, fileCount } = status;
  return {
    batteryPct,
    sdTotalMb,
    sdUsedMb,
    recording,
    temperatureC: temperatureC && Math.round(temperatureC),
    cardState: card,
    storageId,
    newestFileId,
    fileCount,
  };
}

const holds = (record, fields) =>
  Object.entries(fields).every(([key, value]) => record?.[key] === value);

/** Carries news both ways between a connected camera and its record in the cloud. */
export function createBookkeeping({ cloud, getRecord, control, userId }) {
  let reported = { status: null, at: 0 };
  let reportedWifi = null;
  let hasCheckedFirmware = false;

  async function reportStatus(record, status) {
    const fields = toRecordStatus(status);
    const isDue = Date.now() - reported.at >= REPORT_AT_LEAST_EVERY_MS;
    if (!isDue && holds(reported.status, fields)) return;

    reported = { status: fields, at: Date.now() };
    await cloud.reportStatus(record.id, {
      status: { ...fields, reportedAt: status.reportedAt },
    });
  }

  async function reportWifi(record, status) {
    const fields = toRecordWifi(status.wifi);
    const isNews = !holds(record, fields) && !holds(reportedWifi, fields);
    if (!isNews || record.ownerId !== userId) return;

    reportedWifi = fields;
    await cloud.updateCamera(record.id, fields);
  }

  async function deliverRevocations(record, status, signal) {
    if (record.claimNumber !== status.claimNumber) return;

    let delivered = status.revocationCount;
    if (record.revocationCount > delivered) {
      const list = record.revocationList;
      delivered = await control.applyRevocations({ list }, { signal });
    }
    const known = Math.min(delivered, record.revocationCount);
    if (known > record.revocationsDelivered) {
      await cloud.reportStatus(record.id, { revocationsDelivered: known });
    }
  }

  async function reportFirmware(record, signal) {
    if (hasCheckedFirmware) return;
    const { firmware } = await control.readInfo({ signal });
    hasCheckedFirmware = true;
    if (firmware !== record.firmware) {
      await cloud.reportStatus(record.id, { firmware });
    }
  }

  /** Never rejects: whatever fails is tried again with the next status. */
  return async function exchangeNews(status, signal) {
    const record = getRecord();
    if (!record) return;
    await Promise.allSettled([
      deliverRevocations(record, status, signal),
      reportStatus(record, status),
      reportWifi(record, status),
      reportFirmware(record, signal),
    ]);
  };
}
