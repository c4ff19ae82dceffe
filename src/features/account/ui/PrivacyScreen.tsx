import Ban from 'lucide-react-native/icons/ban';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserX from 'lucide-react-native/icons/user-x';
import {Screen} from '@/shared/ui/Screen';
import {TopicCard} from './TopicCard';

const TOPICS = [
  {
    icon: ClipboardList,
    title: 'What is collected',
    text: 'Your employer gives Vanside your name, phone number, routes, scores and safety events. Vanside also keeps what you send: messages, photos, inspections, bag orders, requests and signatures, and when you saw a route, a message or a document.',
  },
  {
    icon: MapPin,
    title: 'Your location',
    text: 'It is read only when you submit an inspection, to record where that was done, and only if you allow it. Vanside never follows you on your route or off shift.',
  },
  {
    icon: Eye,
    title: 'Who sees it',
    text: "Your fleet's dispatchers and HR. Other drivers never do. HR messages, concerns and the reasons for your requests are for you and HR alone.",
  },
  {
    icon: Ban,
    title: 'Never sold',
    text: 'Nothing is sold or shared with advertisers. The app has no ads and no trackers.',
  },
  {
    icon: Lock,
    title: 'Encrypted on its way',
    text: "Everything between this phone and your fleet's server is encrypted in transit.",
  },
  {
    icon: UserX,
    title: 'Deleting your account',
    text: "You can delete it at any time from the Me tab. Signed documents and the fleet's own records stay, without your name.",
  },
];

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      {TOPICS.map(topic => (
        <TopicCard key={topic.title} {...topic} />
      ))}
    </Screen>
  );
}
