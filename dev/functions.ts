import './stack/disableMetadataServer';
import { once } from 'es-toolkit/function';
import { requireSettings } from '@/domain/core/settings';
import { createFunctions } from '@/functions/createFunctions';
import { createLocalPorts } from './localPorts';

const getPorts = once(() => {
  const settings = requireSettings({
    GCLOUD_PROJECT: process.env.GCLOUD_PROJECT,
    SMTP_URL: process.env.SMTP_URL,
  });
  return createLocalPorts(settings.GCLOUD_PROJECT, settings.SMTP_URL);
});

// The emulator never fires scheduled functions, so the launcher runs the jobs on a timer.
module.exports = createFunctions(getPorts).callableFunctions;
