import { prepareZXingModule } from 'barcode-detector/polyfill';
import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

let address = Asset.fromModule(decoder).uri;

// Kept in memory from the start, so that a first scan works with no signal, as on a phone.
fetch(address)
  .then(async (reply) => {
    const file = new Blob([await reply.arrayBuffer()], { type: 'application/wasm' });
    address = URL.createObjectURL(file);
  })
  .catch(() => undefined);

// In a browser expo-camera reads codes with this module, which would fetch its decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => address } });
