// Expo's command line, which ends with the process that started it, however that one dies.
process.on('disconnect', () => process.exit());
process.channel.unref();
require('expo/bin/cli');
