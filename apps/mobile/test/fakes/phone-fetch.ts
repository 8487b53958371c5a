// Replaces Node's networking globals with a phone's: React Native's FormData and Request, and
// Expo's conversion of a form to bytes. Node's FormData accepts different parts than these do.

const { convertFormDataAsync } = jest.requireActual('expo/src/winter/fetch/convertFormData');
const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');

const nodeFetch = globalThis.fetch;

interface NetworkActivity {
  /** The URL of every fetch() call, whatever its host. */
  urls: string[];
  inFlightCount: number;
}

export const networkActivity: NetworkActivity = { urls: [], inFlightCount: 0 };

async function encodeBody(request: Request) {
  const body: unknown = Reflect.get(request, '_bodyInit');
  if (!(body instanceof FormData)) {
    return { body, contentType: request.headers.get('content-type') ?? '' };
  }
  const form = await convertFormDataAsync(body);
  return { body: form.body, contentType: `multipart/form-data; boundary=${form.boundary}` };
}

async function fetchFromLoopback(input: RequestInfo | URL, init?: RequestInit) {
  const request = new Request(input, init);
  const { url, method, signal } = request;
  networkActivity.urls.push(url);
  if (!url.startsWith('http://127.0.0.1:')) {
    throw new Error(`fetch failed: ${url} is not on loopback`);
  }

  networkActivity.inFlightCount += 1;
  try {
    const { body, contentType } = await encodeBody(request);
    const headers = { 'content-type': contentType };
    const response = await nodeFetch(url, { method, headers, body, signal });
    return new Response(await response.text(), { status: response.status });
  } finally {
    networkActivity.inFlightCount -= 1;
  }
}

export function installPhoneFetch() {
  const { default: PhoneFormData } = jest.requireActual('react-native/Libraries/Network/FormData');
  globalThis.FormData = installFormDataPatch(PhoneFormData);
  // React Native installs its Request, Response and Headers only where fetch is missing.
  Reflect.deleteProperty(globalThis, 'fetch');
  jest.requireActual('react-native/Libraries/Network/fetch');
  globalThis.fetch = fetchFromLoopback;
}
