<resources>
    <color name="bootsplash_background">#000000</color>
</resources>
