/** React Native's FormData uploads a local file from this descriptor, where a browser takes a Blob. */
export function toUploadFile(uri: string, name: string, type: string): Blob {
  return { uri, name, type } as unknown as Blob;
}
