import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {use, useMemo} from 'react';
import {View} from 'react-native';
import {PrivacyScreen} from '@/features/account';
import {SignInScreen} from '@/features/sign-in';
import {SessionContext, useMe} from '@/shared/auth';
import {TABS_SCREEN} from '@/shared/navigation';
import {features} from '../features';
import {useOfflineQueries} from '../offlineQueries';
import {layoutOf} from './layouts';
import {TabBar} from './TabBar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

// Each screen draws its own header. Only the full-screen video player leaves portrait.
const screenOptions = {headerShown: false, orientation: 'portrait_up'} as const;

/** The same screen with other params is another screen, with a state of its own. */
const idOf = ({params}: {params?: object}) => JSON.stringify(params ?? {});

function SignedOutScreens() {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}

function SignedInScreens() {
  const {role} = useMe();
  const {tabs, screens} = useMemo(() => layoutOf(role), [role]);
  useOfflineQueries();

  return (
    <>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name={TABS_SCREEN}>
          {() => (
            <Tabs.Navigator
              screenOptions={screenOptions}
              tabBar={props => <TabBar {...props} tabs={tabs} />}>
              {tabs.map(({name, component}) => (
                <Tabs.Screen key={name} name={name} component={component} />
              ))}
            </Tabs.Navigator>
          )}
        </Stack.Screen>
        {screens.map(({name, component}) => (
          <Stack.Screen key={name} name={name} component={component} getId={idOf} />
        ))}
      </Stack.Navigator>
      {/* After the navigator, so that it is ready by the time their effects run. */}
      {features.map(({WhileSignedIn}, index) => WhileSignedIn && <WhileSignedIn key={index} />)}
    </>
  );
}

export function Screens() {
  return (
    <View role="main" className="flex-1">
      {use(SessionContext) ? <SignedInScreens /> : <SignedOutScreens />}
    </View>
  );
}
