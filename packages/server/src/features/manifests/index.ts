export { createManifest } from './editing';
export { dispatchManifest, receiveManifest } from './travel';
