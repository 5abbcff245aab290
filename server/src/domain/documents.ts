import type { components } from './schema.generated.js'

type Schemas = components['schemas']

export type CareOption = Schemas['CareOption']
export type Snapshot = Schemas['Snapshot']
export type RoundDocument = Schemas['RoundDocument']
export type Commitment = Schemas['Commitment']
export type GradesDocument = Schemas['GradesDocument']
export type PartialSum = Schemas['PartialSum']
export type RecordEntry = Schemas['RecordEntry']
export type AgreementBody = Schemas['AgreementBody']

/** A signed document that a member publishes to an existing round. */
export type MemberDocument = Commitment | GradesDocument | PartialSum | RecordEntry
export type DocumentType = MemberDocument['type']
export type DocumentOfType<Type extends DocumentType> = Extract<MemberDocument, { type: Type }>

export type CreateRoundRequest = Schemas['CreateRoundRequest']
export type JoinRoundRequest = Schemas['JoinRoundRequest']
export type MemberView = Schemas['Member']
export type RoundState = Schemas['RoundState']
export type RoundView = Schemas['RoundView']
export type RoundInvitation = Schemas['RoundInvitation']
export type PartialSumList = Schemas['PartialSumList']
export type WriteReceipt = Schemas['WriteReceipt']
export type LiveEvent = Schemas['LiveEvent']
export type ErrorCode = Schemas['ErrorCode']
export type ErrorBody = Schemas['ErrorBody']
