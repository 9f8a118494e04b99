export function watchNetwork(onChange: (online: boolean) => void): () => void {
  const listening = new AbortController();
  for (const type of ["online", "offline"])
    addEventListener(type, () => onChange(navigator.onLine), { signal: listening.signal });
  onChange(navigator.onLine);
  return () => listening.abort();
}
