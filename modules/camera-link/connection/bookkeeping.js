import pLimit from "p-limit";
import { can } from "../../rules/index.js";
import { toRecordStatus, toRecordWifi } from "../records.js";

const REPORT_AT_LEAST_EVERY_MS = 60_000;

const matches = (record, fields) =>
  Object.entries(fields).every(([key, value]) => record?.[key] === value);

/** Carries news both ways between a connected camera and its record in the cloud. */
export function createBookkeeping({ cloud, getRecord, control, camera }) {
  const inTurn = pLimit(1);
  let reported = { news: null, at: 0 };
  let reportedWifi = null;
  let reportedSettingsVersion = null;
  let reportedRevocations = 0;
  let hasCheckedFirmware = false;

  async function reportStatus(record, status) {
    const { reportedAt, temperatureC, ...news } = toRecordStatus(status);
    const isDue = Date.now() - reported.at >= REPORT_AT_LEAST_EVERY_MS;
    if (!isDue && matches(reported.news, news)) return;

    reported = { news, at: Date.now() };
    await cloud.reportStatus(record.id, {
      status: { ...news, reportedAt, temperatureC },
    });
  }

  async function reportWifi(record, status) {
    // It has no address yet, and others may still reach it at its last one.
    if (status.wifi.phase === "starting") return;

    const fields = toRecordWifi(status.wifi);
    const isNews = !matches(record, fields) && !matches(reportedWifi, fields);
    if (!isNews || !can(record.role, "edit")) return;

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
    if (known > Math.max(record.revocationsDelivered, reportedRevocations)) {
      reportedRevocations = known;
      await cloud.reportStatus(record.id, { revocationsDelivered: known });
    }
  }

  async function reportSettings(record, status, signal) {
    const snapshot = cloud.store.getState().rows.settings.get(record.id);
    const knownVersion = reportedSettingsVersion ?? snapshot?.version;
    const isNews = status.settingsVersion !== knownVersion;
    if (!isNews || !can(record.role, "changeSettings")) return;

    const { values, version } = await camera.settings.read({ signal });
    reportedSettingsVersion = version;
    await cloud.reportSettings(record.id, { ...values, version });
  }

  async function reportFirmware(record, signal) {
    if (hasCheckedFirmware) return;
    const { firmware } = await control.readInfo({ signal });
    hasCheckedFirmware = true;
    if (firmware !== record.firmware) {
      await cloud.reportStatus(record.id, { firmware });
    }
  }

  async function exchangeNews(status, signal) {
    const record = getRecord();
    if (!record) return;
    await Promise.allSettled([
      deliverRevocations(record, status, signal),
      reportStatus(record, status),
      reportWifi(record, status),
      reportSettings(record, status, signal),
      reportFirmware(record, signal),
    ]);
  }

  /** Never rejects: whatever fails is tried again with the next status. */
  return (status, signal) => inTurn(exchangeNews, status, signal);
}
