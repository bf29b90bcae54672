import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import axios from 'axios';

/** Under Jest, `fetch` and `FormData` are React Native's, which cannot send a file from Node. */
export function uploadSamplePhoto(server, { workspaceId, editor }) {
  const body = Buffer.concat([
    Buffer.from(
      '--boundary\r\nContent-Disposition: form-data; name="file"; filename="latte.jpg"\r\n\r\n',
    ),
    readFileSync(join(__dirname, '../../dev/sample-media/latte.jpg')),
    Buffer.from('\r\n--boundary--'),
  ]);
  const headers = {
    authorization: `Bearer ${editor.token}`,
    'content-type': 'multipart/form-data; boundary=boundary',
  };
  return axios.post(`${server.url}/assets/upload`, body, { params: { workspaceId }, headers });
}
