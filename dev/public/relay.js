// Holds the page's socket to the phone. The browser's offline mode stalls a page's own sockets but
// not a shared worker's, and a phone in airplane mode can still reach its storage.
globalThis.addEventListener('connect', ({ ports: [page] }) => {
  page.onmessage = ({ data: url }) => {
    const socket = new WebSocket(url);
    socket.onopen = () => page.postMessage({ type: 'open' });
    socket.onmessage = ({ data }) => page.postMessage({ type: 'message', data });
    socket.onclose = ({ code }) => page.postMessage({ type: 'close', data: code });
    // A killed app gets no answers, not even failures.
    page.onmessage = ({ data }) => socket.readyState === WebSocket.OPEN && socket.send(data);
  };
});
