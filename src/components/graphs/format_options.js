export const FORMAT_OPTIONS = [
  {value: 'markdown', label: 'Markdown'},
  {value: 'org', label: 'Org'},
];
