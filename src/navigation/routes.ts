import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ProFeature } from '../subscription/proFeatures';

export type TabParamList = {
  Home: undefined;
  Rounds: undefined;
  Progress: undefined;
  Program: undefined;
  Scorer: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** The Setup guide and Recording, which share one camera session. */
  Capture: undefined;
  /** Manual trim, Processing and Quality result for one pending recording. */
  Review: {
    recordingId: string;
    hintTimesMs: number[];
    /** Whether recording stopped by itself after one round. */
    hasOneRound: boolean;
  };
  RoundDetail: { roundId: string };
  Replay: { roundId: string };
  Compare: { roundId: string };
  Export: { roundId: string };
  /** `sessionId` names the program session that the drill is opened for. */
  Drill: { drillId: string; sessionId?: string };
  NewGame: undefined;
  Game: { gameId: string };
  GameSummary: { gameId: string };
  Paywall: { feature: ProFeature } | undefined;
  Legal: { document: 'terms' | 'privacy' };
  Settings: undefined;
  Licenses: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
