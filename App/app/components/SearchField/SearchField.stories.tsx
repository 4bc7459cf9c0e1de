import { dialogs, SearchField } from '..';

export default { title: 'SearchField' };

export const Search = () => (
  <SearchField
    placeholder="Waybill, invoice or party"
    onSearch={dialogs.toast}
  />
);
