import { Buffer } from 'node:buffer';
import { runInThisContext } from 'node:vm';
import { NativeModules } from 'react-native';

// jest-expo has replaced this file's global fetch.
const nodeFetch = runInThisContext('fetch');
const NodeAbortController = AbortController;

/** Stands in for the native half of expo/fetch. */
function installNativeFetch() {
  class NativeResponse extends globalThis.expo.SharedObject {
    get status() {
      return this.nodeResponse.status;
    }
    get url() {
      return this.nodeResponse.url;
    }
    get _rawHeaders() {
      return [...this.nodeResponse.headers];
    }
    text() {
      return this.nodeResponse.text();
    }
  }

  class NativeRequest {
    controller = new NodeAbortController();
    constructor(response) {
      this.response = response;
    }
    async start(url, init, body) {
      const { signal } = this.controller;
      this.response.nodeResponse = await nodeFetch(url, { ...init, body, signal });
    }
    cancel() {
      this.controller.abort();
    }
  }

  Object.assign(globalThis.expo.modules.ExpoFetchModule, { NativeRequest, NativeResponse });
}

/** Stands in for the native store that holds the bytes of React Native's blobs. */
function installNativeBlobs() {
  const buffersById = new Map();
  NativeModules.BlobModule.createFromParts = (parts, blobId) =>
    buffersById.set(blobId, Buffer.from(parts.map(({ data }) => data).join('')));
  NativeModules.FileReaderModule = {
    async readAsDataURL({ blobId, offset, size, type }) {
      return `data:${type};base64,${buffersById.get(blobId).toString('base64', offset, offset + size)}`;
    },
  };
}

/** Replaces Node's HTTP globals with the JavaScript that React Native and Expo ship to a phone. */
export function installPhoneNetworking() {
  installNativeFetch();
  installNativeBlobs();
  const { requireActual } = jest;
  const { installFormDataPatch } = requireActual('expo/src/winter/FormData');
  const NodeWebSocket = WebSocket;
  const { URL: ExpoURL, URLSearchParams: ExpoURLSearchParams } = globalThis;

  // React Native installs its Request and Headers only where there is no fetch.
  delete globalThis.fetch;
  requireActual('react-native/Libraries/Core/setUpXHR');
  installFormDataPatch(FormData);
  Object.assign(globalThis, {
    Request,
    fetch: requireActual('expo/fetch').fetch,
    URL: ExpoURL,
    URLSearchParams: ExpoURLSearchParams,
    WebSocket: NodeWebSocket,
  });
}
