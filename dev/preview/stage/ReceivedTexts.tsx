import {useQuery} from '@tanstack/react-query';
import {SECOND_MS} from '@vanside/contract';
import dayjs from 'dayjs';
import {phoneInWords} from '@/shared/lib';
import {devServer} from '../server';

export function ReceivedTexts() {
  const {data: texts = []} = useQuery({
    queryKey: ['texts'],
    queryFn: () => devServer.texts(),
    refetchInterval: SECOND_MS,
  });

  return (
    <section aria-label="Texts received">
      <h2>Texts received</h2>
      {texts.length === 0 ? (
        <small>Sign-in codes and route texts arrive here.</small>
      ) : (
        <ul className="feed" tabIndex={0}>
          {texts.map(({phone, text, sentAt}) => (
            <li key={phone + sentAt} className="two-lines">
              {text}
              <small>
                To {phoneInWords(phone)} at {dayjs(sentAt).format('h:mm A')}
              </small>
            </li>
          ))}
        </ul>
      )}
    </section>
  );
}
