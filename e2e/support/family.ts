import type { DevServer } from '@kinpact/dev-server'
import {
  createSimulatedMember,
  SAMPLE_FAMILY,
  type SampleDecision,
  type SampleRelative,
} from '@kinpact/simulation'

interface FamilyOptions {
  /** The first one organizes. */
  relatives?: readonly SampleRelative[]
  decision?: SampleDecision
}

/** Opens a round that all `relatives` have joined. Each step defaults to all of them. */
export async function createFamily(
  server: DevServer,
  { relatives = SAMPLE_FAMILY, decision }: FamilyOptions = {},
) {
  const members = relatives.map((relative) => ({
    ...createSimulatedMember({ apiUrl: server.url, displayName: relative.displayName }),
    answers: relative,
  }))
  const organizer = members[0]!
  const round = await organizer.openRound({ decision })
  for (const member of members.slice(1)) await member.joinRound(round.joinCode)

  return {
    members,
    organizer,
    round,
    passDeadline: () => server.clock.set(new Date(Date.parse(round.deadline) + 1000)),
    passRevealWindow: () => server.clock.set(new Date(Date.parse(round.revealWindowEnd) + 1000)),
    async commitAnswers(participants = members) {
      for (const member of participants) await member.commitAnswers(round.id, member.answers)
    },
    async revealAnswers(participants = members) {
      for (const member of participants) await member.revealAnswers(round.id)
      for (const member of participants) await member.syncRound(round.id)
    },
    async signRecord(participants = members) {
      for (const member of participants) await member.signRecord(round.id)
      for (const member of participants) await member.syncRound(round.id)
    },
  }
}

export async function createDecidedFamily(server: DevServer, options?: FamilyOptions) {
  const family = await createFamily(server, options)
  await family.commitAnswers()
  family.passDeadline()
  await family.revealAnswers()
  return family
}

export async function createSealedFamily(server: DevServer, options?: FamilyOptions) {
  const family = await createDecidedFamily(server, options)
  await family.organizer.startSigning(family.round.id)
  await family.signRecord()
  return family
}
