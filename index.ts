import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { createAndroidPorts, defineBackgroundTask } from '@/device';
import { createServices } from '@/services';

const services = createServices(createAndroidPorts());

defineBackgroundTask(services.background.run);
registerRootComponent(() => createElement(App, { services }));
