// Xcode and Gradle run this before a release build.
import { readFileSync } from 'node:fs';

const { apiUrl } = JSON.parse(readFileSync(new URL('../app.json', import.meta.url), 'utf8'));
const { protocol, hostname } = new URL(apiUrl);

if (protocol !== 'https:' || hostname.endsWith('.example')) {
  console.error(`error: app.json must have the deployed server's HTTPS address: apiUrl=${apiUrl}`);
  process.exit(1);
}
