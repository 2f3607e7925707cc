import { prepareZXingModule } from 'barcode-detector/polyfill';
import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

// In a browser expo-camera reads codes with this module, which would fetch its decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoder).uri } });
