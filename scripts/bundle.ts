import { buildPhoneBundle } from './phoneBundle/buildPhoneBundle';

for (const platform of ['ios', 'android'] as const) {
  const bytecodeMegabytes = buildPhoneBundle(platform);
  console.log(`output/bundles/${platform}/index.hbc: ${bytecodeMegabytes.toFixed(2)} MB`);
}
