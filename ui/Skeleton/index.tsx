import styled from 'styled-components/native';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { Page } from '../Layout';

const Block = styled.View`
  height: 60px;
  border-radius: 15px;
  background-color: ${({ theme }) => theme.accent[3]};
`;

/** Stands in for a screen's rows while they load. */
export function Skeleton() {
  return (
    <Page role="progressbar" aria-label={useMessages(commonMessages).loading}>
      {[1, 0.7, 0.4].map((opacity) => (
        <Block key={opacity} style={{ opacity }} />
      ))}
    </Page>
  );
}
