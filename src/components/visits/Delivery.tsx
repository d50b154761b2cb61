import { useTranslation } from 'react-i18next';
import { useTerms } from '../../hooks';
import type { OutboxItem } from '../../redux';
import { Banner } from '../feedback';
import { Column } from '../layout';
import { DeliveryFault } from './DeliveryFault';
import { DeliveryProgress } from './DeliveryProgress';

interface DeliveryProps {
  item: OutboxItem;
}

/** How far a visit has got on its way to the server, and what to do if it is stuck. */
export function Delivery({ item }: DeliveryProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  const { fault } = item.visit;
  const delivered = item.state === 'delivered';
  return (
    <Column gap="md">
      {item.refused && (
        <Banner
          tone="red"
          title={terms('error.case_not_assigned')}
          message={t(
            delivered ? 'sync.refused.delivered' : 'sync.refused.pending',
          )}
        />
      )}
      {fault ? (
        <DeliveryFault item={item} fault={fault} />
      ) : (
        !delivered && <DeliveryProgress item={item} />
      )}
    </Column>
  );
}
