// Screens below the top one stay in the page, so these match visible ones only.

export const getText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const getField = (page, name) =>
  page.getByRole('textbox', { name, exact: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();
