export const SERVICE_UUID = "6c0a0001-7d1e-4c5b-9a35-3f8e2b6d9c41";
export const REQUEST_UUID = "6c0a0002-7d1e-4c5b-9a35-3f8e2b6d9c41";
export const REPLY_UUID = "6c0a0003-7d1e-4c5b-9a35-3f8e2b6d9c41";
