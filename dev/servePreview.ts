import { startPreviewServer } from './startPreviewServer';

void startPreviewServer(Number(process.argv[2]));
