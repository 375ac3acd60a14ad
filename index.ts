import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { createAndroidPorts, defineBackgroundTask } from '@/device';
import { createServiceContainer } from '@/services';

const services = createServiceContainer(createAndroidPorts());

defineBackgroundTask(services.background.run);
registerRootComponent(() => createElement(App, { services }));
