import { registerRootComponent } from 'expo';
import { createServiceContainer } from '@/services';
import { connect } from './page/connect';
import { DevPhone } from './page/DevPhone';
import { createBrowserPorts } from './page/ports';

void connect().then((link) => {
  const services = createServiceContainer(createBrowserPorts(link));
  link.defineBackgroundTask(() => services.background.run());
  registerRootComponent(() => <DevPhone link={link} services={services} />);
});
