import { SimpleGrid } from '@mantine/core';
import { IoGridOutline } from 'react-icons/io5';
import { StarterOffer } from '@/components/configuration/StarterOffer';
import { Empty } from '@/components/ui/Empty';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { useRuleContext, useSession } from '@/hooks/useSession';
import { formatDay } from '@/utils/format';
import { FirstSteps } from './FirstSteps';
import { ServiceSummary } from './ServiceSummary';

export function OverviewScreen() {
  const { installation, services, user } = useSession();
  const { today } = useRuleContext();
  return (
    <Page title="Overview" description={`${installation.name} · ${formatDay(today)}`}>
      {services.length === 0 && (
        <Section>
          {user.admin ? (
            <StarterOffer />
          ) : (
            <Empty icon={IoGridOutline} title="Ask your administrator to assign services" />
          )}
        </Section>
      )}
      {user.admin && services.length > 0 && <FirstSteps />}
      <SimpleGrid minColWidth={290} spacing="lg">
        {services.map((service) => (
          <ServiceSummary key={service.id} service={service} />
        ))}
      </SimpleGrid>
    </Page>
  );
}
