import { buildPreviewBundle } from '../../../dev/metro';

export default buildPreviewBundle;
