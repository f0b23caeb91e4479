import { createWebServices } from './createWebServices';
import { renderApp } from './renderApp';

renderApp(createWebServices(location.origin));
