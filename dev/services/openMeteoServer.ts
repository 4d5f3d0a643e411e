export function getOpenMeteoResponseBody(_url: URL, _nowMs: number): unknown {
  return null;
}
