import { registerRootComponent } from 'expo';

import { createPreview } from './createPreview';
import { PreviewRoot } from './PreviewRoot';

const preview = createPreview(new URLSearchParams(window.location.search));

// End-to-end tests and screenshot scenes drive the fakes through this.
window.preview = preview;

registerRootComponent(() => <PreviewRoot preview={preview} />);
