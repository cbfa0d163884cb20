import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

/** Sends header lines that Node's HTTP client would refuse or merge. */
export async function sendRawRequest(server, requestTarget, headerLines) {
  const { hostname, port } = new URL(server.url);
  const socket = connect(Number(port), hostname);
  const lines = [`${requestTarget} HTTP/1.1`, `Host: ${hostname}`, 'Connection: close'];
  socket.write([...lines, ...headerLines, '', ''].join('\r\n'));
  const [head, body] = (await text(socket)).split('\r\n\r\n');
  return { status: Number(head.split(' ')[1]), body: JSON.parse(body) };
}
