export interface PhotoPicker {}
