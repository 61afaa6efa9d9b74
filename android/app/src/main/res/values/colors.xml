<resources>
    <color name="primary">#0E64D3</color>
    <color name="bootsplash_background">#0a1424</color>
</resources>
