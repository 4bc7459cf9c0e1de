export {
  loadPartyNames,
  partiesNamed,
  requireActiveParty,
  requireParty,
} from './queries';
