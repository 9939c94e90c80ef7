package steam

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"
)

const testSteamID = "76561190000000001"

var (
	profileByID   = Profile{SteamID: testSteamID}
	profileByName = Profile{CustomName: "sample"}
)

var validProfiles = map[string]Profile{
	"76561190000000001":            profileByID,
	" \u202a76561190000000001\r\n": profileByID,
	"76561202255233023":            {SteamID: "76561202255233023"},
	"Sample ":                      profileByName,
	"some_name-2":                  {CustomName: "some_name-2"},
	"1337":                         {CustomName: "1337"},
	"steamcommunity.com/id/sample": profileByName,

	"https://steamcommunity.com/profiles/76561190000000001/":                         profileByID,
	"http://www.SteamCommunity.com/id/Sample/games/?tab=all":                         profileByName,
	"https://store.steampowered.com/wishlist/profiles/76561190000000001/#sort=order": profileByID,
	"https://store.steampowered.com/wishlist/id/sample?st=1":                         profileByName,
	"My wishlist: https://store.steampowered.com/wishlist/id/sample/":                profileByName,
}

var invalidProfiles = []string{
	"",
	"a",
	"Display Name",
	"sam@example.com",
	"jörg",
	"7656119000000000",
	"765611900000000011",
	"12345678901234567",
	"a-name-that-has-more-than-32-characters",
	"https://steamcommunity.com/id/",
	"https://steamcommunity.com/id/../profiles",
	"https://steamcommunity.com/id/sample%3Fxml=0",
	"https://steamcommunity.com/profiles/sample",
	"https://steamcommunity.com/groups/sample",
	"https://store.steampowered.com/app/620/",
	"https://steamcommunity.com.example.com/id/sample",
	"https://example.com/steamcommunity.com/id/sample",
}

func TestParseProfileAcceptsPastedForms(t *testing.T) {
	for text, expected := range validProfiles {
		t.Run(text, func(t *testing.T) {
			actual, err := ParseProfile(text)

			require.NoError(t, err)
			require.Equal(t, expected, actual)
		})
	}
}

func TestParseProfileRejectsOtherText(t *testing.T) {
	for _, text := range invalidProfiles {
		t.Run(text, func(t *testing.T) {
			_, err := ParseProfile(text)

			require.ErrorIs(t, err, ErrInvalidProfile)
		})
	}
}

func FuzzParseProfileReturnsOneURLSafeField(f *testing.F) {
	for text := range validProfiles {
		f.Add(text)
	}
	for _, text := range invalidProfiles {
		f.Add(text)
	}
	expectedPattern := regexp.MustCompile(`^([0-9]{17} | [\w-]+)$`)
	f.Fuzz(func(t *testing.T, text string) {
		profile, err := ParseProfile(text)

		if err != nil {
			require.ErrorIs(t, err, ErrInvalidProfile)
			return
		}
		require.Regexp(t, expectedPattern, profile.SteamID+" "+profile.CustomName)
	})
}
