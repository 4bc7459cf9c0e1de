// One line for each section, under the name that `tabs.ts` gives it.
export {};
