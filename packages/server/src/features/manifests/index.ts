export { createManifest, requireDraft } from './editing';
export { dispatchManifest, receiveManifest } from './travel';
