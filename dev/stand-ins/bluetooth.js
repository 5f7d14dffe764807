import { bleError, createBluetoothModule } from "./bluetoothModule.js";

/**
 * react-native-ble-plx as it behaves on Android. The manager is a singleton
 * until `destroy` has finished, which the phone's `bluetoothDestroy` condition
 * can make reject ("fails") or never answer ("hangs").
 */
export default function createBluetooth(phone) {
  const native = createBluetoothModule(phone);

  function listen(manager, type, hear) {
    const listener = (event) => event.type === type && hear(event);
    const subscription = {
      remove() {
        native.listeners.delete(listener);
        manager.subscriptions.delete(subscription);
      },
    };
    native.listeners.add(listener);
    manager.subscriptions.add(subscription);
    return subscription;
  }

  class BleManager {
    static sharedInstance = null;

    constructor() {
      if (BleManager.sharedInstance) return BleManager.sharedInstance;
      this.subscriptions = new Set();
      BleManager.sharedInstance = this;
    }

    async destroy() {
      this.isDying = true;
      const { bluetoothDestroy } = phone.store.getState();
      await new Promise((resolve, reject) => {
        if (bluetoothDestroy === "fails") reject(bleError("destroyed"));
        else if (bluetoothDestroy !== "hangs") resolve(native.destroyClient());
      });
      this.subscriptions.forEach((subscription) => subscription.remove());
      BleManager.sharedInstance = null;
    }

    async state() {
      if (this.isDying) throw bleError("destroyed");
      return native.state();
    }

    onStateChange(listener) {
      return listen(this, "state", ({ state }) => listener(state));
    }

    async startDeviceScan(serviceUUIDs, options, listener) {
      // The library loses track of a scan that was not stopped first.
      this.subscriptions.delete(this.scan);
      this.scan = listen(
        this,
        "advertisement",
        ({ error, address, ...rest }) =>
          error
            ? listener(error, null)
            : listener(null, { ...rest, id: address }),
      );
      native.startScan();
    }

    async stopDeviceScan() {
      this.scan?.remove();
      native.stopScan();
    }

    async connectToDevice(id, options) {
      const { mtu } = await native.connect(id, options);
      return { id, mtu };
    }

    async cancelDeviceConnection(id) {
      native.cancel(id);
    }

    onDeviceDisconnected(id, listener) {
      return listen(this, "disconnected", ({ address }) => {
        if (address === id) listener(null, { id });
      });
    }

    async discoverAllServicesAndCharacteristicsForDevice(id) {
      native.discover(id);
    }

    async requestMTUForDevice(id, wanted) {
      const { mtu } = await native.requestMtu(id, wanted);
      return { id, mtu };
    }

    async writeCharacteristicWithResponseForDevice(id, service, uuid, value) {
      await native.write(id, value);
    }

    monitorCharacteristicForDevice(id, service, uuid, listener) {
      const parts = [
        listen(this, "notification", ({ address, value }) => {
          if (address === id) listener(null, { value });
        }),
        this.onDeviceDisconnected(id, () => end("disconnected")),
      ];

      // However a monitor ends, its listener hears one last error.
      function end(reason) {
        parts.forEach((part) => part.remove());
        queueMicrotask(() => listener(bleError(reason), null));
      }
      return { remove: () => end("cancelled") };
    }
  }

  return {
    BleManager,
    requestPermission: async () =>
      phone.store.getState().permissions.bluetooth === "granted",
    countListeners: () => native.listeners.size,
  };
}
