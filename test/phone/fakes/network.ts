/** Wraps `fetch` and `WebSocket`. While `isOnline` is false, new requests and sockets fail as they do with no network. */
export function installNetworkSwitch() {
  const network = {isOnline: true};
  const {fetch, WebSocket} = globalThis;
  globalThis.fetch = (...parameters) =>
    network.isOnline
      ? fetch(...parameters)
      : Promise.reject(new TypeError('Network request failed'));
  globalThis.WebSocket = class extends WebSocket {
    constructor(url) {
      super(url);
      // Unlike React Native's WebSocket, that of `ws` throws an error that has no listener.
      this.on('error', () => {});
      if (!network.isOnline) {
        this.close();
      }
    }
  };
  return network;
}
