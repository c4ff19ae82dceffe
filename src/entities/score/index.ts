export {changeInWords} from './model/changeInWords';
export {TIER_TONES} from './model/tierTones';
export {ScoreBadge} from './ui/ScoreBadge';
export {TierBadge} from './ui/TierBadge';
