import { common } from './common'
import { costs } from './costs'
import { decisionEditor } from './decision-editor'
import { declare } from './declare'
import { errors } from './errors'
import { home } from './home'
import { invitation } from './invitation'
import { join } from './join'
import { openRound } from './open-round'
import { optionEditor } from './option-editor'
import { privacy } from './privacy'
import { record } from './record'
import { reminders } from './reminders'
import { result } from './result'
import { round } from './round'
import { roundStatus } from './round-status'
import { settings } from './settings'
import { sign } from './sign'

export const en = {
  common,
  costs,
  decisionEditor,
  declare,
  errors,
  home,
  invitation,
  join,
  openRound,
  optionEditor,
  privacy,
  record,
  reminders,
  result,
  round,
  roundStatus,
  settings,
  sign,
}
