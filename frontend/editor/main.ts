import { mountEditor } from './mountEditor';

const container = document.querySelector('main');
const configJson = document.getElementById('config')?.textContent;
if (!container || !configJson) throw new Error('page.html must contain a main element and a #config element');

mountEditor(container, JSON.parse(configJson));
