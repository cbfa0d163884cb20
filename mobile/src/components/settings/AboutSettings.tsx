import { useServices } from '../../services/ServicesContext';
import { DISCLAIMER, WEATHER_CREDIT } from '../../utils/legalText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ExternalLink } from '../common/ExternalLink';

export function AboutSettings() {
  const { supportEmail } = useServices();
  return (
    <>
      <Card title="About the estimates">
        <AppText>{DISCLAIMER}</AppText>
      </Card>
      <Card title="Data credits">
        <AppText>
          Scores are computed from weather data under the CC BY 4.0 license. Each network’s
          location, soil and drainage were estimated by a language model, and not surveyed.
        </AppText>
        <ExternalLink label={WEATHER_CREDIT.label} target={WEATHER_CREDIT.url} />
      </Card>
      {supportEmail !== null && (
        <Card title="Support">
          <AppText>Wrong verdict, or a network that’s missing? Tell us.</AppText>
          <ExternalLink label={supportEmail} target={`mailto:${supportEmail}`} />
        </Card>
      )}
    </>
  );
}
