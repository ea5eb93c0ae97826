import type {PhotoPicker} from '../../src/services/PhotoPicker';

export class FakePhotoPicker implements PhotoPicker {}
