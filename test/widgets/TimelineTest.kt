// Runs on a plain JVM from .ci/native, with the repository root as the working directory.
package app.ferah.widgets.timeline

import com.google.gson.Gson
import com.google.gson.JsonParser
import java.io.File
import java.time.Duration
import java.time.OffsetDateTime

private val fixtureJson = File("test/fixtures/widget-snapshot.json").readText()
private val snapshot = checkNotNull(parseSnapshot(fixtureJson))

private fun parseIstanbulTime(localTime: String): Long =
    OffsetDateTime.parse("$localTime+03:00").toInstant().toEpochMilli()

private fun assertEquals(expected: Any?, actual: Any?) = check(expected == actual) { "Expected $expected, got $actual" }

private fun runTest(title: String, body: () -> Unit) {
    body()
    println("ok   $title")
}

/** Returns the instants of all redraws if every alarm arrives `delayMs` late. */
private fun simulateRedraws(hasExactAlarms: Boolean, delayMs: Long): List<Long> =
    generateSequence(snapshot.prayer.entries.first().start) {
        findNextRedraw(snapshot, it, hasExactAlarms)?.plus(delayMs)
    }.toList()

private fun assertNeverNegative(hasExactAlarms: Boolean, delayMs: Long) {
    val redraws = simulateRedraws(hasExactAlarms, delayMs)
    for ((now, nextRedraw) in redraws.zipWithNext()) {
        val tickingEntries = listOf(snapshot.prayer, snapshot.fasting)
            .mapNotNull { findCurrentEntry(it.entries, now) }
            .filter { now < getChronometerDeadline(it, hasExactAlarms) }
        check(tickingEntries.all { nextRedraw <= it.next.at }) { "A Chronometer started at $now passes zero" }
    }
    check(redraws.last() >= snapshot.prayer.entries.last().end) { "No redraw follows the last entry" }
}

fun main() {
    runTest("the Kotlin classes hold exactly the fixture's content") {
        val expected = JsonParser.parseString(fixtureJson).asJsonObject.apply { remove("writtenAt") }
        val gson = Gson().newBuilder().serializeNulls().create()
        check(expected == JsonParser.parseString(gson.toJson(snapshot))) { "A field differs from src/widgets/types.ts" }
    }
    runTest("an empty, truncated or newer snapshot parses as null") {
        assertEquals(null, parseSnapshot(""))
        assertEquals(null, parseSnapshot(fixtureJson.take(1000)))
        assertEquals(null, parseSnapshot("""{"formatVersion":2}"""))
    }
    runTest("C24: at 13:19 on 15 January, Asr is in 2 h 26 min, within a minute") {
        val now = parseIstanbulTime("2027-01-15T13:19")
        val next = checkNotNull(findCurrentEntry(snapshot.prayer.entries, now)).next
        assertEquals("Asr", next.name)
        check(Duration.ofMillis(next.at - now).toMinutes() in 145..147)
    }
    runTest("C24: no entry is current after 30 days") {
        val now = parseIstanbulTime("2027-02-11T00:00")
        assertEquals(
            null,
            findCurrentEntry(snapshot.verse.entries + snapshot.prayer.entries + snapshot.fasting.entries, now),
        )
    }
    runTest("C26: the verse changes at midnight") {
        val midnight = parseIstanbulTime("2027-01-13T00:00")
        assertEquals(snapshot.verse.entries[0], findCurrentEntry(snapshot.verse.entries, midnight - 1))
        assertEquals(snapshot.verse.entries[1], findCurrentEntry(snapshot.verse.entries, midnight))
    }
    runTest("exact alarms redraw at the start of every entry") {
        val starts = (snapshot.verse.entries + snapshot.prayer.entries + snapshot.fasting.entries).map { it.start }
        check(simulateRedraws(hasExactAlarms = true, delayMs = 0).containsAll(starts))
    }
    runTest("C24: the count is never negative with exact alarms that are 5 seconds late") {
        assertNeverNegative(hasExactAlarms = true, delayMs = 5_000)
    }
    runTest("C24: the count is never negative with inexact alarms that are up to 10 minutes late") {
        for (delayMinutes in 0..10) assertNeverNegative(hasExactAlarms = false, delayMs = delayMinutes * 60_000L)
    }
}
