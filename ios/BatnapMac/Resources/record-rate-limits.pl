#!/usr/bin/perl
# Claude Code's status-line command for Batnap.
#
# Usage: perl record-rate-limits.pl DIRECTORY [COMMAND]
#
# Saves `rate_limits`, and nothing else, from the JSON on standard input to
# DIRECTORY/batnap-rate-limits.json. Then runs COMMAND, the user's own status
# line, on the same input. It uses only the Perl that ships with macOS.
use strict;
use warnings;
use JSON::PP ();

my $FILE_NAME = 'batnap-rate-limits.json';

sub read_all {
    my ($handle) = @_;
    binmode $handle;
    local $/;
    return <$handle> // '';
}

# Renames a complete file into place, so that a reader never sees half of one.
sub write_atomically {
    my ($path, $text) = @_;
    my $temporary_path = "$path.$$.tmp";
    open my $file, '>', $temporary_path or die "cannot create $temporary_path: $!\n";
    return if print({$file} $text) && close($file) && rename($temporary_path, $path);
    my $reason = $!;
    unlink $temporary_path;
    die "cannot write $path: $reason\n";
}

sub save_rate_limits {
    my ($path, $input) = @_;
    my $json = JSON::PP->new->ascii->canonical;
    # A parse error quotes the input, so it is not reported.
    my $rate_limits = eval { $json->decode($input)->{rate_limits} };
    return if ref $rate_limits ne 'HASH' || !%$rate_limits;
    my $text = $json->encode({ rate_limits => $rate_limits }) . "\n";

    # The file's time is the time of the reading, so a repeat must not renew it.
    if (open my $saved_file, '<', $path) {
        return if read_all($saved_file) eq $text;
    }
    write_atomically($path, $text);
}

# Becomes `command`, which therefore receives the signal that cancels an update.
sub exec_with_input {
    my ($command, $input) = @_;
    my $writer_pid = open(STDIN, '-|') // die "cannot fork: $!\n";
    if ($writer_pid == 0) {
        binmode STDOUT;
        print $input;
        exit 0;
    }
    exec '/bin/sh', '-c', $command or die "cannot run /bin/sh: $!\n";
}

my ($directory, $command) = @ARGV;
die "Usage: perl record-rate-limits.pl DIRECTORY [COMMAND]\n" if !defined $directory;

my $input = read_all(\*STDIN);
# The user's status line must still run when saving fails.
eval { save_rate_limits("$directory/$FILE_NAME", $input); 1 } or warn "Batnap: $@";
exec_with_input($command, $input) if defined $command && length $command;
