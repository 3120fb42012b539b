import type { ComponentChildren, JSX } from 'preact';

import { cancellationPolicy } from '../../../features/listing/wording';
import { Icon, type IconName } from '../../frame/icons';
import { ContactLine } from '../../frame/typed-text';
import type { View } from './live-page';

interface TopicProps {
  icon: IconName;
  title: string;
  children: ComponentChildren;
}

function Topic({ icon, title, children }: TopicProps): JSX.Element {
  return (
    <div class="topic">
      <span class="emblem">
        <Icon name={icon} />
      </span>
      <h3>{title}</h3>
      <p class="prose" dir="auto">
        {children}
      </p>
    </div>
  );
}

export function Advice({ view }: { view: View }): JSX.Element {
  const { studio } = view.listing;
  return (
    <section id="advice" class="week">
      <h2>Good to know</h2>
      <div class="card">
        {studio.good_to_know && (
          <Topic icon="bag" title="Before you come">
            {studio.good_to_know}
          </Topic>
        )}
        <Topic icon="calendar" title="If you cannot come">
          {cancellationPolicy(studio)}
        </Topic>
        {studio.contact && (
          <Topic icon="chat" title="Get in touch">
            <ContactLine text={studio.contact} country={studio.country} />
          </Topic>
        )}
      </div>
    </section>
  );
}
